import { Fragment, useState, type ReactNode } from 'react';
import { Modal, StyleSheet } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { ToastProvider } from '@/components/ui/ToastProvider';
import { Touchable } from '@/components/ui/Touchable';
import { useTheme } from '@/themes/theme-context';
import { radii } from '@/themes/tokens';

import { ClosePanelContext } from './DevAction';

/** A tab at the right edge of every screen that opens the scenario controls. */
export function DevPanel({ sections }: { sections: ReactNode[] }): ReactNode {
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const closePanel = (): void => setIsOpen(false);

  if (!isOpen) {
    return (
      <Touchable
        aria-label="Open dev panel"
        hitSlop={8}
        onPress={() => setIsOpen(true)}
        style={[styles.handle, { backgroundColor: colors.border }]}
      >
        <Icon name="wrench" size={11} color="textSecondary" />
      </Touchable>
    );
  }
  return (
    <Modal onRequestClose={closePanel}>
      <SafeAreaProvider>
        <ToastProvider>
          <ClosePanelContext value={closePanel}>
            <ScrollScreen>
              <ScreenTitle
                title="Dev panel"
                accessory={<IconButton icon="close" label="Close dev panel" onPress={closePanel} />}
              />
              {sections.map((section, index) => (
                <Fragment key={index}>{section}</Fragment>
              ))}
            </ScrollScreen>
          </ClosePanelContext>
        </ToastProvider>
      </SafeAreaProvider>
    </Modal>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    top: '42%',
    right: 0,
    width: 15,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: radii.sm,
    borderBottomLeftRadius: radii.sm,
  },
});
