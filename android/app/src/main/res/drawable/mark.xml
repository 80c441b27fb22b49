<!-- Drawn from assets/icon/mark.svg by `npm run icons`. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path android:fillColor="@color/ink" android:pathData="M35.4 33h37.2v3.4H35.4zM35.4 48h37.2v1.2H35.4zM35.4 60.9h37.2v1.2H35.4zM35.4 73.8h37.2v1.2H35.4z" />
    <path android:fillColor="@color/ink" android:pathData="M35.4 33h1.2v42h-1.2zM47.4 33h1.2v42h-1.2zM71.4 33h1.2v42h-1.2z" />
    <path android:fillColor="@color/ink" android:pathData="M31.6 68a4.4 4.4 0 1 0 8.8 0a4.4 4.4 0 1 0 -8.8 0zM43.6 55a4.4 4.4 0 1 0 8.8 0a4.4 4.4 0 1 0 -8.8 0zM67.6 42.2a4.4 4.4 0 1 0 8.8 0a4.4 4.4 0 1 0 -8.8 0z" />
    <path android:fillColor="@color/accent" android:pathData="M58.9 27h2.2v54h-2.2z" />
</vector>
