import Constants, { ExecutionEnvironment } from 'expo-constants';

export const isInExpoGo = () => Constants.executionEnvironment === ExecutionEnvironment.StoreClient;
