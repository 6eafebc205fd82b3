<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp"
    android:viewportWidth="108" android:viewportHeight="108">
    <group android:translateX="0" android:translateY="0">
        <path android:fillColor="#FFCC00" android:fillType="evenOdd" android:pathData="M54 29 L74.5 36.5 V53 C74.5 66 66 75.5 54 80 C42 75.5 33.5 66 33.5 53 V36.5 Z M41.5 54.5 L50.5 63.5 L67 47 L62.6 42.6 L50.5 54.7 L45.9 50.1 Z" />
    </group>
</vector>
