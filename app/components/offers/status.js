import { formatDate } from '../../utils/dates';

/** The props of the banner that says where an offer stands. `state` allows for its expiry. */
export function offerBanner(state, role, { client, freelancer, reason, expiresAt }) {
  const until = formatDate(expiresAt);
  const banners = {
    sent: {
      tone: 'pending',
      icon: 'time',
      ...(role === 'client'
        ? { title: 'Offer sent', text: `${freelancer.displayName} has until ${until} to answer.` }
        : {
            title: `${client.displayName} wants to hire you`,
            text: `Accept by ${until} to start the contract.`,
          }),
    },
    accepted: {
      tone: 'success',
      icon: 'checkmark-circle',
      title: 'Offer accepted',
      text: 'The work carries on in your contract.',
    },
    declined: {
      tone: 'danger',
      icon: 'close-circle',
      title: 'Offer declined',
      text: reason ? `“${reason}”` : 'No reason given.',
    },
    withdrawn: {
      tone: 'neutral',
      icon: 'arrow-undo',
      title: 'Offer withdrawn',
      text: 'It can no longer be accepted.',
    },
    expired: {
      tone: 'neutral',
      icon: 'hourglass',
      title: 'Offer expired',
      text: `It had no answer by ${until}.`,
    },
  };
  return banners[state];
}
