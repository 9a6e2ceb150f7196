export { SavedRepliesScreen as default } from '@/features/saved-replies/SavedRepliesScreen';
