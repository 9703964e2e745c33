// A plain JVM module, so an Android import here fails to compile.
apply plugin: 'org.jetbrains.kotlin.jvm'

kotlin {
  jvmToolchain(17)
}

dependencies {
  implementation 'com.google.code.gson:gson:2.13.2'
  testImplementation 'junit:junit:4.13.2'
}
