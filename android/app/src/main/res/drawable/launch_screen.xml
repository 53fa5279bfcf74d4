<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/page" />
    <item android:width="112dp" android:height="112dp" android:gravity="center">
        <shape android:shape="oval">
            <gradient android:angle="315" android:startColor="#0F5CAB" android:endColor="#1D4ED8" />
        </shape>
    </item>
    <item android:width="168dp" android:height="168dp" android:gravity="center" android:drawable="@drawable/ic_launcher_foreground" />
</layer-list>
