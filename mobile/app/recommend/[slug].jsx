import { Redirect, useLocalSearchParams } from 'expo-router';

export default function RecommendLink() {
  const { slug } = useLocalSearchParams();
  return <Redirect href={{ pathname: '/pro/[id]', params: { id: slug, recommend: '1' } }} />;
}
