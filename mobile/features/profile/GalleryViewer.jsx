import { StatusBar } from 'expo-status-bar';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '#rules/tokens.js';
import { Badge, IconButton } from '#mobile/components';
import { Overlays } from '#mobile/components/Overlays';
import { ReportSheet } from '#mobile/features/safety/ReportSheet';
import { GalleryImage } from './GalleryImage';

/** Photos on the whole screen, turned by swiping or with the arrows. */
export function GalleryViewer({ photos, isPublic, canReport, startAt, onClose }) {
  const { t } = useTranslation('profile');
  const { top, bottom } = useSafeAreaInsets();
  const pager = useRef(null);
  const [position, setPosition] = useState(startAt);
  const [reporting, setReporting] = useState(null);
  const [page, setPage] = useState(null);

  const turnTo = (target, animated = true) =>
    pager.current?.scrollTo({ x: target * page.width, animated });
  const positionText = (at) => t('gallery.position', { number: at + 1, total: photos.length });
  const arrow = (step, icon, label) => (
    <IconButton
      repeatable
      variant="grey"
      icon={icon}
      label={label}
      disabled={!photos[position + step]}
      onPress={() => turnTo(position + step)}
    />
  );

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={t('gallery.title')}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <StatusBar style="light" />
      <View
        className="flex-1"
        style={{ backgroundColor: colors.dark.page, paddingTop: top, paddingBottom: bottom }}
      >
        <View className="flex-row justify-between px-4 py-2.5">
          <IconButton variant="grey" icon="close" label={t('common:close')} onPress={onClose} />
          {canReport && (
            <IconButton
              variant="grey"
              icon="flag"
              label={t('safety:report.title.photo')}
              onPress={() => setReporting({ kind: 'photo', id: photos[position].id })}
            />
          )}
        </View>
        <View className="flex-1" onLayout={({ nativeEvent }) => setPage(nativeEvent.layout)}>
          {page && (
            <ScrollView
              ref={pager}
              horizontal
              pagingEnabled
              showsHorizontalScrollIndicator={false}
              scrollEventThrottle={32}
              onContentSizeChange={() => turnTo(position, false)}
              onScroll={({ nativeEvent }) => {
                const nearest = Math.round(nativeEvent.contentOffset.x / page.width);
                if (photos[nearest]) setPosition(nearest);
              }}
            >
              {photos.map((photo, at) => (
                <View key={photo.id} style={{ width: page.width, height: page.height }}>
                  {Math.abs(at - position) <= 1 && (
                    <GalleryImage photo={photo} isPublic={isPublic} label={positionText(at)} />
                  )}
                </View>
              ))}
            </ScrollView>
          )}
        </View>
        <View className="flex-row items-center justify-center gap-4 p-4">
          {arrow(-1, 'chevron-back', t('gallery.previous'))}
          <Badge tone="secondary">{positionText(position)}</Badge>
          {arrow(1, 'chevron-forward', t('gallery.next'))}
        </View>
      </View>
      <ReportSheet target={reporting} onClose={() => setReporting(null)} />
      <Overlays inSheet />
    </Modal>
  );
}
