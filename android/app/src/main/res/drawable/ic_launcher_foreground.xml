<?xml version="1.0" encoding="utf-8"?>
<!-- The shapes of assets/icon.svg, scaled into the 66 dp safe zone of an adaptive icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:scaleX="0.68"
        android:scaleY="0.68"
        android:translateX="20"
        android:translateY="20">
        <path android:fillColor="#FFFFFF" android:pathData="M18.5,27 a8.5,8.5 0 1,0 17,0 a8.5,8.5 0 1,0 -17,0 z" />
        <path android:fillColor="#FFFFFF" android:pathData="M41.5,27 a8.5,8.5 0 1,0 17,0 a8.5,8.5 0 1,0 -17,0 z" />
        <path android:fillColor="#FFFFFF" android:pathData="M64.5,27 a8.5,8.5 0 1,0 17,0 a8.5,8.5 0 1,0 -17,0 z" />
        <path android:fillColor="#FFFFFF" android:pathData="M18.5,50 a8.5,8.5 0 1,0 17,0 a8.5,8.5 0 1,0 -17,0 z" />
        <path android:fillColor="#FFFFFF" android:pathData="M41.5,50 a8.5,8.5 0 1,0 17,0 a8.5,8.5 0 1,0 -17,0 z" />
        <path android:fillColor="#FFFFFF" android:pathData="M64.5,50 a8.5,8.5 0 1,0 17,0 a8.5,8.5 0 1,0 -17,0 z" />
        <path android:fillColor="#FFFFFF" android:pathData="M18.5,73 a8.5,8.5 0 1,0 17,0 a8.5,8.5 0 1,0 -17,0 z" />
        <path android:fillColor="#FFFFFF" android:pathData="M41.5,73 a8.5,8.5 0 1,0 17,0 a8.5,8.5 0 1,0 -17,0 z" />
        <path
            android:pathData="M65.5,73.5 l5.5,5.5 l10,-12"
            android:strokeColor="#9FF0CB"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="5.5" />
    </group>
</vector>
