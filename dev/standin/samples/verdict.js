export default () => ({ refused: false });
