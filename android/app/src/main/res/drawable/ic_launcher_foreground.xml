<!-- The paths of assets/icon/icon.svg. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:pathData="M31,38H45M63,38H77M38,38V44H70V38"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="2.6" />
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M52,39.5H56A4.25,4.25 0 0 1 56,48H52A4.25,4.25 0 0 1 52,39.5Z" />
    <path
        android:fillColor="#FFFFFF"
        android:fillType="evenOdd"
        android:pathData="M46,51H58L65,58V73A3,3 0 0 1 62,76H46A3,3 0 0 1 43,73V54A3,3 0 0 1 46,51ZM48.2,57.3H54.8A1.2,1.2 0 0 1 54.8,59.7H48.2A1.2,1.2 0 0 1 48.2,57.3ZM48.2,62.8H59.8A1.2,1.2 0 0 1 59.8,65.2H48.2A1.2,1.2 0 0 1 48.2,62.8ZM48.2,68.3H59.8A1.2,1.2 0 0 1 59.8,70.7H48.2A1.2,1.2 0 0 1 48.2,68.3Z" />
</vector>
