import appConfig from "@sutura/native/tailwind.config";

export default {
  ...appConfig,
  content: [...appConfig.content, "./services/**/*.tsx"],
};
