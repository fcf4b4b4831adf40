<!-- Replaces react-native-share's file of this name, which covers only the cache. -->
<paths>
    <files-path name="data" path="data/" />
</paths>
