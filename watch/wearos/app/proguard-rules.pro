# Gson reads and writes the core's classes by field name.
-keep class app.wakeline.wear.core.** { *; }
