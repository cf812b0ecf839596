import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocale } from '@/i18n';
import { radius, space } from '@/theme';

/** A question's picture, from a data URI. It is drawn for paper, so its plate is white in both themes. */
export function Figure({ uri }: { uri: string }): ReactElement {
  const { t } = useLocale();
  const [aspectRatio, setAspectRatio] = useState(3 / 2);
  return (
    <View style={styles.plate}>
      <Image
        source={{ uri }}
        accessibilityLabel={t('common.figure')}
        contentFit="contain"
        cachePolicy="memory"
        onLoad={({ source }) => source.height > 0 && setAspectRatio(source.width / source.height)}
        style={[styles.picture, { aspectRatio }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  plate: {
    alignItems: 'center',
    padding: space.sm,
    borderRadius: radius.md,
    backgroundColor: '#FFFFFF',
  },
  picture: { width: '100%', maxWidth: 420, maxHeight: 280 },
});
