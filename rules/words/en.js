export default {
  refusal: {},
};
