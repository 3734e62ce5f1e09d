// As the library does, a cancelled sheet rejects unless the caller has asked otherwise.
const Share = {
  cancels: false,
  open: jest.fn(async ({failOnCancel = true}) => {
    if (Share.cancels && failOnCancel) throw new Error('User did not share');
    return {success: !Share.cancels, dismissedAction: Share.cancels};
  }),
};

export default Share;
