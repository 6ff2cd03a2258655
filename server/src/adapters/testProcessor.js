import { SECOND } from '@freelancer-client-work/rules';

const DECLINES = {
  tok_declined: 'The card was declined.',
  tok_insufficient_funds: 'The card has insufficient funds.',
};

const succeed = async ({ key }) => ({ ref: `test_${key}` });

/**
 * A payment processor that moves no money. Each call takes `{ key, amount, currency, source }`,
 * and must have one effect and one outcome however often its `key` is repeated. It resolves to
 * `{ ref }`, or for a charge also `{ declined: reason }`. A rejection means "outcome unknown", and
 * so does no answer within `timeout` milliseconds.
 */
export const testProcessor = {
  timeout: 10 * SECOND,
  charge: async (payment) =>
    payment.source === 'tok_approved'
      ? succeed(payment)
      : {
          declined: Object.hasOwn(DECLINES, payment.source)
            ? DECLINES[payment.source]
            : 'That is not one of the test cards.',
        },
  payout: succeed,
  refund: succeed,
};
