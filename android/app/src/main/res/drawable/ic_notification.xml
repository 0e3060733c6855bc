<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp"
  android:height="24dp"
  android:viewportWidth="24"
  android:viewportHeight="24">
  <path
    android:fillColor="#FFFFFF"
    android:fillType="evenOdd"
    android:pathData="M3.2,10.4h17.6a1.2,1.2 0 0 1 1.2,1.2v1a1.2,1.2 0 0 1 -1.2,1.2H3.2A1.2,1.2 0 0 1 2,12.6v-1a1.2,1.2 0 0 1 1.2,-1.2z" />
  <path
    android:fillColor="#FFFFFF"
    android:fillType="evenOdd"
    android:pathData="M3.2,14.8h17.6v4.8a2.4,2.4 0 0 1 -2.4,2.4H5.6a2.4,2.4 0 0 1 -2.4,-2.4zM10,16.7a1,1 0 0 0 0,2h4a1,1 0 0 0 0,-2z" />
  <path
    android:fillColor="#FFFFFF"
    android:fillType="evenOdd"
    android:pathData="M4.1,9.4L3.3,6.3a1.1,1.1 0 0 1 0.8,-1.3L7.7,4.2V9.4z" />
  <path
    android:fillColor="#FFFFFF"
    android:fillType="evenOdd"
    android:pathData="M8.7,9.4V3.1A1.1,1.1 0 0 1 9.8,2h4.2a1.1,1.1 0 0 1 1.1,1.1V4.3L13.6,9.4z" />
  <path
    android:fillColor="#FFFFFF"
    android:fillType="evenOdd"
    android:pathData="M14.65,9.4L15.5,6.5q0.15,-0.5 0.6,-0.75l2.1,-1.15q0.9,-0.45 1.4,0.4l1.1,2.15q0.2,0.45 0.1,0.95L20.4,9.4zM18.1,6.4a0.8,0.8 0 0 0 0,1.6a0.8,0.8 0 0 0 0,-1.6z" />
</vector>
