const {useImperativeHandle} = require('react');

const takePictureAsync = jest.fn();

function CameraView({ref}) {
  useImperativeHandle(ref, () => ({takePictureAsync}));
  return null;
}

module.exports = {CameraView, takePictureAsync};
