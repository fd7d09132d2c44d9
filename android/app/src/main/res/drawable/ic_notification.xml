<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <group
        android:scaleX="0.34"
        android:scaleY="0.34"
        android:translateX="-4.5"
        android:translateY="-4.8">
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
