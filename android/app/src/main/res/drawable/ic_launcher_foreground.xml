<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:scaleX="0.62"
        android:scaleY="0.62"
        android:translateX="24.2"
        android:translateY="23.3">
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M24,21 h7 q4,0 5.3,3.8 l3.6,10.7 q1.1,3.4 -1.6,5.7 L34,44.8 Q39.5,56.5 51.2,62 l3.6,-4.3 q2.3,-2.7 5.7,-1.6 l10.7,3.6 Q75,61 75,65 v7 q0,6.3 -6.5,6 C41,76.5 19.5,55 18,27.5 Q17.7,21 24,21 Z" />
        <path
            android:pathData="M52.5,33.5 L60,41 L75,25.5"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="8.5" />
    </group>
</vector>
