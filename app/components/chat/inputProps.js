// On a phone, Return breaks the line and the input grows by itself.
export const inputProps = () => ({});
