/** "Address, city", without a part that is unknown or that the name or address has already said. */
export function whereabouts({
  name,
  address,
  city,
}: {
  name: string;
  address: string;
  city: string;
}): string {
  const street = address === name ? '' : address;
  return [street, street.toLowerCase().endsWith(city.toLowerCase()) ? '' : city].filter(Boolean).join(', ');
}
