<shape xmlns:android="http://schemas.android.com/apk/res/android">
  <gradient android:angle="315" android:startColor="#19BFB0" android:endColor="#0A55D0"/>
</shape>
