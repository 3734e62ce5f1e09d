const {useImperativeHandle} = require('react');

const seek = jest.fn();

// A test plays the native side by calling the handlers in this component's props.
function Video({ref}) {
  useImperativeHandle(ref, () => ({seek}));
  return null;
}

module.exports = {__esModule: true, default: Video, seek};
