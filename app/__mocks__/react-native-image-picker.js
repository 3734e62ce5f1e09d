// Both calls resolve for a cancel and for a failure alike. A test says what they answer.
module.exports = {
  launchCamera: jest.fn(async () => ({didCancel: true})),
  launchImageLibrary: jest.fn(async () => ({didCancel: true})),
};
