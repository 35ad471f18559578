import { size } from '../../../config/theme';
import { Icon } from '../content/Icon';
import { Spinner } from '../feedback/Spinner';
import { themedStyles } from '../theming';
import { Touchable } from './Touchable';

export function IconButton({ icon, iconSize = 22, color = 'text', round, busy, style, ...props }) {
  const styles = useStyles();
  return (
    <Touchable {...props} style={[styles.button, round && styles.round, style]}>
      {busy ? <Spinner /> : <Icon name={icon} size={iconSize} color={color} />}
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: size.touch / 2 },
  round: { borderWidth: 1, borderColor: colors.line, backgroundColor: colors.card },
}));
