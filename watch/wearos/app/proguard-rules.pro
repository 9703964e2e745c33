# Gson reads and writes the core's classes by field name.
-keep class app.wakeline.wear.core.** { *; }

# Health Services reads the fields of its protobuf messages by name.
-keep class androidx.health.services.client.proto.** { *; }

# The watch's shared library calls these classes. Optimising them disables ambient mode.
-keep class androidx.wear.ambient.** { *; }
