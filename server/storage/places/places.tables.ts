export interface PlaceRow {
  id: string;
  name: string;
  city: string;
  address: string | null;
  lat: number;
  lng: number;
}

/** A null time zone or country means the operator's. */
export interface ShopRow extends PlaceRow {
  phone: string | null;
  /** OpenStreetMap syntax. It is stored as rules and not as dates, so that holidays never run out. */
  hours: string | null;
  /** Further rules, which win over `hours`. */
  exceptions: string | null;
  timeZone: string | null;
  country: string | null;
  region: string | null;
}

/** A null SSID or address of the login page means the operator's. */
export interface HotspotRow extends PlaceRow {
  ssid: string | null;
  loginUrl: string | null;
}

export interface PlacesTables {
  shops: ShopRow;
  hotspots: HotspotRow;
}
