export { StorageScreen as default } from '@/features/backup/storage-screen';
