<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp" android:height="24dp"
    android:viewportWidth="56" android:viewportHeight="56">
    <group android:translateX="-26" android:translateY="-26">
        <path android:fillColor="#FFFFFF" android:fillType="evenOdd" android:pathData="M54 29 L74.5 36.5 V53 C74.5 66 66 75.5 54 80 C42 75.5 33.5 66 33.5 53 V36.5 Z M41.5 54.5 L50.5 63.5 L67 47 L62.6 42.6 L50.5 54.7 L45.9 50.1 Z" />
    </group>
</vector>
