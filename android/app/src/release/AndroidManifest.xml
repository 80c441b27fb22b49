<manifest xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:tools="http://schemas.android.com/tools">

    <!-- A library asks for it too, so leaving it out is not enough. -->
    <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
