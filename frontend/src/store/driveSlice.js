export default function driveReducer(state = null) {
  return state;
}

export const loadDrive = () => async () => {};
