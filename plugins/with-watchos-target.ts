import type { ConfigPlugin } from 'expo/config-plugins';

const withWatchosTarget: ConfigPlugin = (config) => config;

export default withWatchosTarget;
