import { formatPrice } from '@freelancer-client-work/rules';

/** The price of an offer or a contract: "$300", or "$45/hr". */
export const priceOf = ({ rate, totalAmount, job }) => formatPrice(rate ?? totalAmount, job);

/** That price as one of a hero's facts. */
export const priceFact = (deal) => ({
  icon: 'cash-outline',
  label: deal.rate ? 'Rate' : 'Total',
  value: priceOf(deal),
});

export const otherParty = (role, { client, freelancer }) =>
  role === 'client' ? freelancer : client;

export const HOURLY_NOTE = 'Hourly work has no milestones. Hours are billed outside the app.';
