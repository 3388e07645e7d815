// Adapters of containers, virtual machines and VPNs, which a phone on the Wi-Fi cannot reach.
const virtual =
  /^(docker|br-|bridge|veth|virbr|vmnet|vbox|tun|tap|utun|wg|zt|tailscale|lxc|cni)|virtual|vmware/i;

// The ranges that home routers hand out come first.
const ranges = [/^192\.168\./, /^10\./, /^172\.(1[6-9]|2\d|3[01])\./];

/** This machine's address on the local network, from `os.networkInterfaces()`. Never a public one. */
export function lanAddress(interfaces) {
  const addresses = Object.entries(interfaces)
    .filter(([name]) => !virtual.test(name))
    .flatMap(([, entries]) => entries.map(({ address }) => address));
  return ranges.flatMap((range) => addresses.filter((address) => range.test(address)))[0] ?? null;
}
