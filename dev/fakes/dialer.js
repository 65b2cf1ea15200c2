export function createFakeDialer() {
  const dialer = {
    /** Each number as the app passed it. */
    dialedNumbers: [],
    /** False stands for a tablet. */
    isAvailable: true,

    async dialNumber(phone) {
      if (dialer.isAvailable) {
        dialer.dialedNumbers.push(phone);
      }
      return dialer.isAvailable;
    },
  };
  return dialer;
}
