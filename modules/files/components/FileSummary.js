// A row with a file's thumbnail, name and size. `children` follow them, for a button.

import { StyleSheet, View } from 'react-native';

import { Row, Text } from '@components/common';
import { SIZES } from '@constants/theme';
import { formatFileSize } from '@lib/files';

import FileThumbnail from './FileThumbnail';

export default function FileSummary({ file, style, children }) {
  return (
    <Row style={style}>
      <FileThumbnail file={file} style={styles.thumbnail} />
      <View style={styles.texts}>
        <Text variant="strong" numberOfLines={1}>
          {file.name}
        </Text>
        <Text variant="caption">{formatFileSize(file.sizeBytes)}</Text>
      </View>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: SIZES.touchTarget, height: SIZES.touchTarget },
  texts: { flex: 1 },
});
