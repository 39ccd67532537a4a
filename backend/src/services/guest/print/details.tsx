import type { ReactNode } from 'react';
import type { ArrivalInfo, Wifi } from '@guestbook/domain/contract/pages';
import { codesAmong, lookAlikesIn, splitAroundCodes } from '@guestbook/domain/lookAlikes';

function Detail({ label, children }: { label: string; children: ReactNode }) {
  if (!children) return null;
  return (
    <div className="detail">
      <h3>{label}</h3>
      <div dir="auto">{children}</div>
    </div>
  );
}

function LookAlikes({ of }: { of: string }) {
  const notes = lookAlikesIn(of).map(({ char, name }) => (char ? `“${char}” is a ${name}` : name));
  return notes.length > 0 && <small>Read with care: {notes.join(', ')}.</small>;
}

function Door({ text }: { text: string }) {
  const pieces = splitAroundCodes(text);
  return (
    <>
      {pieces.map(({ piece, isCode }, index) =>
        isCode ? (
          <code key={index} className="large">
            {piece}
          </code>
        ) : (
          piece
        ),
      )}
      <LookAlikes of={codesAmong(pieces)} />
    </>
  );
}

export interface Network extends Wifi {
  /** The join QR as an image address. A network with no name has none. */
  qr?: string;
}

export function WifiDetail({ label, network }: { label: string; network: Network }) {
  const { wifiName, wifiPassword, qr } = network;
  return (
    <Detail label={label}>
      {qr && (
        <figure className="join">
          <img src={qr} alt="QR code that joins the WiFi" />
          <figcaption>Scan to join</figcaption>
        </figure>
      )}
      {wifiName && (
        <p>
          Network: <bdi>{wifiName}</bdi>
        </p>
      )}
      {wifiPassword ? (
        <p>
          Password: <code>{wifiPassword}</code>
        </p>
      ) : (
        <small>No password</small>
      )}
      <LookAlikes of={wifiPassword} />
    </Detail>
  );
}

export function ArrivalDetails({ arrival, network }: { arrival: ArrivalInfo; network?: Network }) {
  const { doorAccess, parking, thermostat, emergencyContacts, walkthrough } = arrival;
  return (
    <>
      <Detail label="Door">{doorAccess && <Door text={doorAccess} />}</Detail>
      {network && <WifiDetail label="WiFi" network={network} />}
      <Detail label="Parking">{parking}</Detail>
      <Detail label="Thermostat">{thermostat}</Detail>
      <Detail label="Emergency contacts">
        {emergencyContacts.length > 0 &&
          emergencyContacts.map(({ name, phone }, index) => (
            <p key={index}>
              <bdi>{name}</bdi> <b dir="ltr">{phone}</b>
            </p>
          ))}
      </Detail>
      <Detail label="Walkthrough">{walkthrough}</Detail>
    </>
  );
}
