<font-family xmlns:android="http://schemas.android.com/apk/res/android">
    <font android:font="@font/jetbrainsmono_regular" android:fontStyle="normal" android:fontWeight="400" />
    <font android:font="@font/jetbrainsmono_bold" android:fontStyle="normal" android:fontWeight="700" />
</font-family>
