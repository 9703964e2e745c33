// plugins/with-wear-module.ts adds this module to the phone's Gradle build as :wear.
buildscript {
  repositories {
    mavenCentral()
  }
  dependencies {
    classpath "org.jetbrains.kotlin.plugin.compose:org.jetbrains.kotlin.plugin.compose.gradle.plugin:${kotlinVersion}"
  }
}

apply plugin: 'com.android.application'
apply plugin: 'org.jetbrains.kotlin.android'
apply plugin: 'org.jetbrains.kotlin.plugin.compose'

// The Data Layer connects only apps that have the same application id and signing key.
def phone = evaluationDependsOn(':app').android
// Google Play requires a version code that no phone release uses.
def versionCodeOffset = 1_000_000
def fontResourceDirectory = layout.buildDirectory.dir('generated/fonts').get().asFile

android {
  namespace = 'app.wakeline.wear'
  compileSdk = 36

  defaultConfig {
    applicationId = phone.defaultConfig.applicationId
    versionCode = phone.defaultConfig.versionCode + versionCodeOffset
    versionName = phone.defaultConfig.versionName
    // Health Services needs Wear OS 3.
    minSdk = 30
    targetSdk = 36
  }

  signingConfigs {
    debug.initWith(phone.buildTypes.debug.signingConfig)
    create('release').initWith(phone.buildTypes.release.signingConfig)
  }

  buildTypes {
    release {
      signingConfig = signingConfigs.release
      minifyEnabled = true
      proguardFiles getDefaultProguardFile('proguard-android-optimize.txt'), 'proguard-rules.pro'
    }
  }

  compileOptions {
    sourceCompatibility = JavaVersion.VERSION_17
    targetCompatibility = JavaVersion.VERSION_17
  }

  buildFeatures {
    compose = true
  }

  sourceSets.main.res.srcDir(fontResourceDirectory)
  // plugins/with-wear-icons.ts generates these drawables.
  sourceSets.main.res.srcDir(new File(rootDir, 'wear-resources'))
}

kotlin {
  jvmToolchain(17)
}

def copyFonts = tasks.register('copyFonts', Sync) {
  def fontPackages = file('../../../node_modules/@expo-google-fonts')
  from "$fontPackages/barlow-condensed/500Medium/BarlowCondensed_500Medium.ttf"
  from "$fontPackages/barlow-condensed/600SemiBold/BarlowCondensed_600SemiBold.ttf"
  from "$fontPackages/manrope/500Medium/Manrope_500Medium.ttf"
  from "$fontPackages/manrope/700Bold/Manrope_700Bold.ttf"
  into new File(fontResourceDirectory, 'font')
  // Resource names must be lower case.
  rename { String name -> name.toLowerCase(Locale.ROOT) }
}

tasks.named('preBuild') {
  dependsOn copyFonts
}

dependencies {
  // The watch provides this shared library. R8 needs it to resolve the ambient callbacks.
  compileOnly 'com.google.android.wearable:wearable:2.9.0'
  implementation project(':wear-core')
  implementation 'androidx.activity:activity-compose:1.13.0'
  implementation 'androidx.compose.foundation:foundation:1.10.6'
  implementation 'androidx.core:core-ktx:1.17.0'
  // Play services depends on a Fragment version that predates the Activity Result API.
  implementation 'androidx.fragment:fragment:1.8.9'
  implementation 'androidx.health:health-services-client:1.0.0'
  implementation 'androidx.lifecycle:lifecycle-runtime-compose:2.10.0'
  implementation 'androidx.lifecycle:lifecycle-service:2.10.0'
  implementation 'androidx.wear:wear:1.4.0'
  implementation 'androidx.wear:wear-ongoing:1.1.0'
  implementation 'androidx.wear.compose:compose-foundation:1.6.1'
  implementation 'androidx.wear.compose:compose-material3:1.6.1'
  implementation 'com.google.android.gms:play-services-wearable:19.0.0'
  // Health Services has ListenableFuture in its API but does not export it.
  implementation 'com.google.guava:guava:33.3.1-android'
  implementation 'org.jetbrains.kotlinx:kotlinx-coroutines-android:1.10.2'
  implementation 'org.jetbrains.kotlinx:kotlinx-coroutines-play-services:1.10.2'
}
