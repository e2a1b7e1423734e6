<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="48dp"
  android:height="48dp"
  android:viewportWidth="96"
  android:viewportHeight="96">
  <path
    android:fillColor="#1A54C4"
    android:pathData="M22 0H74A22 22 0 0 1 96 22V74A22 22 0 0 1 74 96H22A22 22 0 0 1 0 74V22A22 22 0 0 1 22 0Z" />
  <group android:scaleX="1" android:scaleY="1" android:translateX="0.5" android:translateY="2.5">
    <path
      android:fillColor="#FFFFFF"
      android:pathData="M17.6 59.3L40.6 35.6C44 32.2 49.6 32.6 52.3 36.6L69.5 63L79 66.6C83.4 68.3 82.5 74 78 74H63.5C60.5 74 58.8 72 58.8 69.5C58.8 64.5 49 60.5 45 51.5L32.2 70.4A9.2 9.2 0 0 1 17.6 59.3Z" />
    <path
      android:pathData="M23 37.5A23.4 23.4 0 0 1 69.2 37.5"
      android:strokeColor="#FFB27D"
      android:strokeLineCap="round"
      android:strokeWidth="6" />
  </group>
</vector>
