import { useState } from 'react';
import { space } from '../../../config/theme';
import { dismissAlertsSetup, useAlertsSetup } from '../../../state/notices/alerts/alertsSetup';
import { flipSwitch, useSwitches } from '../../../state/account/alertSwitches';
import { Button } from '../../ui/controls/Button';
import { Card } from '../../ui/content/Card';
import { CategoryGrid } from '../../item/CategoryGrid';
import { IconButton } from '../../ui/controls/IconButton';
import { InfoRow } from '../../ui/content/InfoRow';
import { Fill, Row } from '../../ui/content/Row';
import { themedStyles } from '../../ui/theming';

function KindChoice() {
  const isOn = useSwitches();

  function handleTurnOn() {
    flipSwitch('pushEnabled', true);
    dismissAlertsSetup();
  }

  return (
    <>
      <CategoryGrid
        isSelected={isOn}
        onPress={(category) => flipSwitch(category, !isOn(category))}
      />
      <Button label="Turn on alerts" onPress={handleTurnOn} />
    </>
  );
}

/** A new member's first step, folded so that it leaves the feed its room. */
export function AlertsSetupCard() {
  const styles = useStyles();
  const [open, setOpen] = useState(false);
  if (!useAlertsSetup().offered) return null;
  return (
    <Card style={styles.card}>
      <Row gap={0}>
        <Fill>
          <InfoRow
            icon="notifications"
            title="Choose your alerts"
            detail="Hear first about the kinds you like"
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

const useStyles = themedStyles((colors) => ({
  card: {
    marginBottom: space.row,
    padding: 14,
    borderWidth: 2,
    borderColor: colors.tones.accent.tint,
  },
  dismiss: { marginRight: -10 },
}));
