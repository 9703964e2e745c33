import type { ConfigPlugin } from 'expo/config-plugins';

const withWearModule: ConfigPlugin = (config) => config;

export default withWearModule;
