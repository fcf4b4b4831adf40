<!-- Written by "npm run draw-icons". -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:rotation="-16"
        android:translateX="54"
        android:translateY="54">
        <path
            android:pathData="M0 -22A5.72 22 0 0 0 0 22A5.72 22 0 0 0 0 -22ZM0 -22A15.62 22 0 0 0 0 22A15.62 22 0 0 0 0 -22ZM-13.56 -17.33A14.52 4.36 0 1 0 13.56 -17.33M-20.08 -8.98A20.26 6.08 0 1 0 20.08 -8.98M-19.02 11.06A19.31 5.79 0 0 0 19.02 11.06"
            android:strokeAlpha="0.6"
            android:strokeColor="#6CCBFF"
            android:strokeLineCap="round"
            android:strokeWidth="1.1" />
        <path
            android:pathData="M0 -22A22 22 0 0 0 0 22A22 22 0 0 0 0 -22Z"
            android:strokeAlpha="1"
            android:strokeColor="#6CCBFF"
            android:strokeLineCap="round"
            android:strokeWidth="2" />
        <path
            android:pathData="M-24.84 -5.31A30.5 9.15 0 1 0 24.84 -5.31"
            android:strokeAlpha="1"
            android:strokeColor="#6CCBFF"
            android:strokeLineCap="round"
            android:strokeWidth="3.6" />
    </group>
</vector>
