# A carrier for tests, on Net::SMPP, so that our bytes are read and written by code that is not ours.
# It prints each request as a JSON line, and takes JSON commands on its input.
use strict;
use warnings;
use IO::Select;
use JSON::PP;
use Net::SMPP;

$| = 1;
$SIG{PIPE} = 'IGNORE';
$SIG{__WARN__} = sub { };
my $json = JSON::PP->new->ascii->allow_nonref;
my $server = Net::SMPP->new_listen('127.0.0.1', port => 0, smpp_version => 0x34, async => 1)
  or die "cannot listen: $!";
my $select = IO::Select->new($server, \*STDIN);
my ($link, $input, $next_id) = (undef, '', 0xA0);
my %mode = (receipt => 'DELIVRD', statuses => []);

sub report { print $json->encode({@_}), "\n" }

sub drop {
  my $client = shift or return;
  $select->remove($client);
  undef $link if $link && $client == $link;
  close $client;
}

sub submitted {
  my ($client, $pdu) = @_;
  my $status = shift @{ $mode{statuses} } // 0;
  my $id = $next_id++;
  report(
    event => 'submit', status => $status, id => sprintf('%X', $id),
    (map { $_ => $pdu->{$_} } qw(source_addr source_addr_ton destination_addr dest_addr_ton
      esm_class data_coding registered_delivery)),
    (map { $_ => unpack('H*', $pdu->{$_} // '') } qw(short_message message_payload
      sar_total_segments sar_segment_seqnum)),
  );
  return if $status eq 'silence';
  return drop($client) if $status eq 'drop';
  $client->submit_sm_resp(seq => $pdu->seq, status => $status, message_id => sprintf('%X', $id));
  return if $status || !$mode{receipt};
  $client->deliver_sm(
    source_addr_ton => 1, source_addr => $pdu->{destination_addr},
    destination_addr => $pdu->{source_addr}, esm_class => 4,
    short_message => sprintf("id:%010$mode{notation} sub:001 dlvrd:001 submit date:2701060900 "
      . "done date:2701060900 stat:%s err:000 text:", $id, $mode{receipt}),
  );
}

sub serve {
  my $client = shift;
  my $pdu = $client->read_pdu or return drop($client);
  my $command = $pdu->explain_cmd;
  if ($command eq 'bind_transceiver') {
    my $status = $pdu->{password} eq 'secret' ? 0 : 0x0E;
    $client->bind_transceiver_resp(seq => $pdu->seq, status => $status, system_id => 'peer');
    $link = $client unless $status;
    report(event => 'bind', status => $status, version => $pdu->{interface_version});
  } elsif ($command eq 'submit_sm') {
    submitted($client, $pdu);
  } elsif ($command eq 'enquire_link') {
    $client->enquire_link_resp(seq => $pdu->seq) unless $mode{deaf};
  } elsif ($command eq 'unbind') {
    $client->unbind_resp(seq => $pdu->seq);
    drop($client);
  } elsif ($command eq 'deliver_sm_resp') {
    report(event => 'answer', status => $pdu->status);
  }
}

sub obey {
  my $order = shift;
  %mode = (%mode, %{ $order->{mode} }) if $order->{mode};
  drop($link) if $order->{drop};
  if (my $fields = $order->{deliver}) {
    $fields->{$_} = pack('H*', $order->{bytes}{$_}) for keys %{ $order->{bytes} };
    $link->deliver_sm(destination_addr => '14155550100', %$fields) if $link;
  }
  report(event => 'done');
}

$mode{notation} = 'x';
report(event => 'listening', port => $server->sockport);
while (1) {
  for my $ready ($select->can_read) {
    if ($ready == $server) {
      $select->add(scalar $server->accept);
    } elsif ($ready == \*STDIN) {
      sysread(STDIN, $input, 65536, length $input) or exit;
      obey($json->decode($1)) while $input =~ s/^(.*)\n//;
    } elsif ($ready->opened) {
      serve($ready);
    }
  }
}
