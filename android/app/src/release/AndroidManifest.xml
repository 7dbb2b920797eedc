<manifest xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:tools="http://schemas.android.com/tools">

    <!-- Play Billing's telemetry requests it. Billing itself goes through the Play Store app. -->
    <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
