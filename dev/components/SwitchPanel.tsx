import { reloadAppAsync } from 'expo';
import { type ReactElement, useState } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { AppText } from '@/components/common/AppText';
import { Dialog } from '@/components/common/Dialog';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { type Entitlement, FREE_ENTITLEMENT, getActiveTier } from '@/domain/entitlement';
import { useStyles } from '@/hooks/useStyles';
import { SIZES, type Theme } from '@/theme';

import { AD_MODES, devSwitches, PURCHASE_MODES, setSwitches } from '../services/devSwitches';
import { createFullEntitlement } from '../services/fakeBilling';

const ENTITLEMENT_MODES = ['free', 'full', 'expired'] as const;
type EntitlementMode = (typeof ENTITLEMENT_MODES)[number];

function getEntitlementMode(entitlement: Entitlement): EntitlementMode {
  return getActiveTier(entitlement, new Date()) === entitlement.tier ? entitlement.tier : 'expired';
}

function createEntitlement(mode: EntitlementMode): Entitlement {
  return mode === 'free' ? FREE_ENTITLEMENT : createFullEntitlement(mode === 'full' ? 12 : -1);
}

interface ModeSwitchProps<Mode> {
  label: string;
  modes: readonly Mode[];
  value: Mode;
  onChange: (mode: Mode) => void;
}

function ModeSwitch<Mode extends string>({
  modes,
  ...controlProps
}: ModeSwitchProps<Mode>): ReactElement {
  return (
    <>
      <AppText variant="bodyBold">{controlProps.label}</AppText>
      <SegmentedControl
        {...controlProps}
        options={modes.map((mode) => ({ value: mode, label: mode }))}
      />
    </>
  );
}

/** Opens from a handle in the header's right gutter, where no screen has a control. */
export function SwitchPanel(): ReactElement | null {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const switches = useStore(devSwitches);
  const [isOpen, setIsOpen] = useState(false);

  if (switches.isPanelHidden) return null;
  return (
    <>
      <Pressable
        role="button"
        aria-label="Development switches"
        onPress={() => setIsOpen(true)}
        style={[styles.handle, { marginTop: insets.top }]}
      />
      <Dialog
        isVisible={isOpen}
        title="Development switches"
        message="The app reads a changed entitlement at its next start or on the subscription screen."
        closeLabel="Close"
        action={{ variant: 'outline', label: 'Reload app', onPress: () => void reloadAppAsync() }}
        onClose={() => setIsOpen(false)}
      >
        <ModeSwitch
          label="Entitlement"
          modes={ENTITLEMENT_MODES}
          value={getEntitlementMode(switches.entitlement)}
          onChange={(mode) => void setSwitches({ entitlement: createEntitlement(mode) })}
        />
        <ModeSwitch
          label="Purchase and restore"
          modes={PURCHASE_MODES}
          value={switches.purchaseMode}
          onChange={(purchaseMode) => void setSwitches({ purchaseMode })}
        />
        <ModeSwitch
          label="Ad"
          modes={AD_MODES}
          value={switches.adMode}
          onChange={(adMode) => void setSwitches({ adMode })}
        />
      </Dialog>
    </>
  );
}

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    handle: {
      position: 'absolute',
      top: spacing.gap,
      right: 0,
      width: 10,
      height: SIZES.touchTarget,
      borderTopLeftRadius: radii.sm,
      borderBottomLeftRadius: radii.sm,
      backgroundColor: colors.borderStrong,
      opacity: 0.35,
    },
  });
