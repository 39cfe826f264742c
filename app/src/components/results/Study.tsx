import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { layout, radius, themedStyles } from '../../constants/theme';
import { serverUrl } from '../../services/api';
import { Badge } from '../Badge';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { Notice } from '../Notice';
import { Touchable } from '../Touchable';
import { StudyViewer } from './StudyViewer';

/** A simulated image, which opens full screen when pressed. */
export function Study({ name, path }: { name: string; path: string }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [aspectRatio, setAspectRatio] = useState(4 / 3);
  const [failed, setFailed] = useState(false);
  const [zoomed, setZoomed] = useState(false);
  const uri = serverUrl(path);

  if (failed) {
    return (
      <Notice tone="warning" message={t('results.imageFailed')}>
        <Button kind="link" label={t('common.retry')} onPress={() => setFailed(false)} />
      </Notice>
    );
  }
  return (
    <>
      <Touchable
        aria-label={t('results.zoom', { name })}
        onPress={() => setZoomed(true)}
        style={layout.stack}
      >
        <View style={layout.spread}>
          <Badge tone="warning" label={t('results.simulated')} />
          <Icon name="maximize2" size={16} />
        </View>
        <View style={[styles.frame, { aspectRatio }]}>
          <Image
            source={{ uri }}
            accessibilityLabel={name}
            contentFit="contain"
            style={StyleSheet.absoluteFill}
            onLoad={({ source }) => setAspectRatio(source.width / source.height)}
            onError={() => setFailed(true)}
          />
        </View>
      </Touchable>
      {zoomed && <StudyViewer name={name} uri={uri} onClose={() => setZoomed(false)} />}
    </>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  frame: {
    width: '100%',
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.fill,
  },
}));
