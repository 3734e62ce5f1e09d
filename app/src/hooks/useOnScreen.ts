// A covered screen stops listening, so that a save redraws only what the user is looking at.
export {useIsFocused as useOnScreen} from '@react-navigation/native';
