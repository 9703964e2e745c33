import type { ConfigPlugin } from 'expo/config-plugins';

const withRecordingAids: ConfigPlugin = (config) => config;

export default withRecordingAids;
