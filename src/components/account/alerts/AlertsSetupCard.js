import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../../config/theme';
import { CATEGORIES } from '../../../domain/categories';
import { dismissAlertsSetup, useAlertsSetup } from '../../../state/notices/alerts/alertsSetup';
import { pointToSettings, usePermission } from '../../../state/notices/alerts/permission';
import { allowAlerts } from '../../../state/notices/alerts/push';
import { changeProfile, setCategoryAlerts, useMemberProfile } from '../../../state/account/profile';
import { Button } from '../../ui/controls/Button';
import { Card } from '../../ui/content/Card';
import { CategoryGrid } from '../../item/CategoryGrid';
import { IconButton } from '../../ui/controls/IconButton';
import { InfoRow } from '../../ui/content/InfoRow';
import { Fill, Row } from '../../ui/content/Row';
import { Text } from '../../ui/content/Text';

async function handleTurnOn() {
  changeProfile({ pushEnabled: true });
  dismissAlertsSetup();
  if ((await allowAlerts()) === 'denied') pointToSettings('System settings block alerts');
}

function KindChoice() {
  const categories = useMemberProfile()?.categories ?? CATEGORIES;
  const isOn = (category) => categories.includes(category);
  const canAlert = usePermission() !== 'unavailable';
  return (
    <>
      <CategoryGrid
        isSelected={isOn}
        onPress={(category) => setCategoryAlerts(category, !isOn(category))}
      />
      {canAlert ? (
        <Button label="Turn on alerts" onPress={handleTurnOn} />
      ) : (
        <>
          <Text variant="caption" color="muted">
            Nothing rings in a browser. News waits in the Notifications tab.
          </Text>
          <Button label="Done" onPress={dismissAlertsSetup} />
        </>
      )}
    </>
  );
}

/** A new member's first step, folded so that it leaves the feed its room. */
export function AlertsSetupCard() {
  const [open, setOpen] = useState(false);
  if (!useAlertsSetup().offered) return null;
  return (
    <Card style={styles.card}>
      <Row gap={0}>
        <Fill>
          <InfoRow
            icon="notice"
            title="Choose your alerts"
            detail="Hear only about the kinds you like"
            aria-expanded={open}
            onPress={() => setOpen(!open)}
          />
        </Fill>
        <IconButton
          icon="close"
          color="muted"
          label="Dismiss"
          onPress={dismissAlertsSetup}
          style={styles.dismiss}
        />
      </Row>
      {open && <KindChoice />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: space.row, padding: space.row },
  dismiss: { marginRight: -10 },
});
