// As on a phone, a player that has reached its end stays silent until it is wound back.
function createPlayer() {
  let atEnd = false;
  const player = {
    timesHeard: 0,
    seekTo: jest.fn(async seconds => {
      atEnd = seconds > 0;
    }),
    play: () => {
      if (!atEnd) player.timesHeard += 1;
      atEnd = true;
    },
  };
  return player;
}

module.exports = {
  createAudioPlayer: jest.fn(createPlayer),
  setAudioModeAsync: jest.fn(async () => {}),
};
