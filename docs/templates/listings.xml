<?xml version="1.0" encoding="UTF-8"?>
<tv>
  <channel id="one.example">
    <display-name lang="en">Meridian One</display-name>
    <display-name>1</display-name>
    <icon src="https://images.example/logos/one.png"/>
  </channel>
  <channel id="arena.example">
    <display-name lang="en">Arena 1</display-name>
  </channel>
  <programme start="20270115201500 +0100" stop="20270115211500 +0100" channel="one.example">
    <title lang="en">Harbour Police</title>
    <title lang="de">Hafenpolizei</title>
    <sub-title lang="en">Low Tide</sub-title>
    <desc lang="en">A made-up drama, with a café on the quay.</desc>
    <category lang="en">Drama</category>
  </programme>
  <programme start="20270115203000 +0100" stop="20270115223000 +0100" channel="arena.example">
    <title lang="en">Northern League</title>
    <sub-title lang="en">Nordhafen v Eisental</sub-title>
    <category lang="en">Football</category>
  </programme>
</tv>
