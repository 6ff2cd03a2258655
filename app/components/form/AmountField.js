import { currencySign } from '@freelancer-client-work/rules';
import { StyleSheet } from 'react-native';
import { space } from '../../styles/tokens';
import { Text } from '../common/Text';
import { TextField } from './TextField';

export function AmountField({ currency, hourly, ...props }) {
  return (
    <TextField
      inputMode="decimal"
      start={
        <Text variant="heading" color="muted">
          {currencySign(currency)}
        </Text>
      }
      end={
        hourly && (
          <Text color="muted" style={styles.unit}>
            per hour
          </Text>
        )
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({ unit: { paddingRight: space.md } });
