interface PhotoColumn {
  table: string;
  keyColumn: string;
  ownerColumn: string;
}

/** Every column that holds a PhotoStore key. The cleanup job deletes a photo that none of them references. */
export const PHOTO_COLUMNS: PhotoColumn[] = [
  { table: 'check_ins', keyColumn: 'photo_key', ownerColumn: 'user_id' },
  { table: 'check_ins', keyColumn: 'thumbnail_key', ownerColumn: 'user_id' },
  { table: 'excuses', keyColumn: 'image_key', ownerColumn: 'user_id' },
  { table: 'users', keyColumn: 'photo_key', ownerColumn: 'id' },
];
