<vector xmlns:android="http://schemas.android.com/apk/res/android" android:width="108dp" android:height="108dp" android:viewportWidth="144" android:viewportHeight="144">
  <group android:translateX="24" android:translateY="24">
    <path android:pathData="M19 47A40 40 0 0 0 31 55M65 55A40 40 0 0 0 77 47" android:strokeColor="#FFFFFF" android:strokeAlpha="0.6" android:strokeWidth="4" android:strokeLineCap="round"/>
    <path android:pathData="M43 19A5 5 0 1 0 53 19A5 5 0 1 0 43 19Z" android:fillColor="#FFFFFF"/>
    <path android:pathData="M48 19V48M43 47H53L58 58L48 80L38 58Z" android:fillColor="#FFFFFF" android:strokeColor="#FFFFFF" android:strokeWidth="3.5" android:strokeLineJoin="round"/>
  </group>
</vector>
