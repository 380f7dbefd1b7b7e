number: 39
name: Obstruction
stance: seek_help
picture: High on a mountain, a torrent cuts across the path, while far below the level country lies spread out with its roads and villages.
gentle_picture: A stream crosses a mountain path, with the roads and villages of the level country spread out below.
gentle_theme: the frustration of detours, and the people you meet along them
situation:
  - It describes a time when the direct route and the passable route are no longer the same one.
  - This is uphill going, in which each step takes more than it used to and the slope is easily mistaken for personal weakness.
topics:
  relationship:
    - Between people, this can be a subject at which every conversation stops. Time spent where you are easy together may do more for it than another attempt on the same slope.
    - In a relationship, it can mean that the barrier is a circumstance, such as distance or timing, which gets blamed on a person. It may help to establish which kind you are facing.
  work:
    - At work, this often marks a block that longer hours cannot shift, because it needs an authority or a skill you lack. Saying that you are stuck can be the competent move.
    - In a career, it can mean that the standard way in is closed for now. People who got there by a side road are often more use to ask than those who went straight.
  decision:
    - In a decision, it questions the belief that the harder option must be the worthier one. The path with company and level ground may lead to the same place.
    - When a choice refuses to come clear, the option you really want may be one that is not available. Admitting that loss can make the remaining ones easier to compare.
  feeling:
    - Inwardly, this can be frustration that has turned on its owner for lack of anywhere else to go. Anyone would limp on this ground, and scolding seldom improves a limp.
    - With a feeling that you cannot think your way past, more thinking may be the steep route. Company, movement or a change of room can sometimes get round the side of it.
  other:
    - In daily life, this can be a task that keeps sliding to tomorrow. There is often one particular step in it that you do not know how to do, and somebody else does.
    - In practical matters, it suggests separating where you want to get from how you had meant to get there. Often only the second of those is blocked.
counsel:
  - The hexagram points towards open country and a person worth consulting, and sees no conflict between that and staying true to your aim.
  - The old advice is to use a blocked road for working on yourself, the one part of the landscape that you can move.
unchanging: The obstacle may be staying where it is, and treating it as geography can free you to study the map.
relating:
  - Underneath, this may be about something that has been hard going for longer than you have acknowledged.
  - In the background there may be one fixed obstacle, around which your other plans have been bending.
reflection:
  - What would you try if it were allowed to be easier?
  - Who has stood at this same spot, and what might they tell you?
followups:
  insight: What exactly is standing in my way?
  action: How could I go round what I cannot get over?
lines:
  - stance: withdraw
    image: a traveller meeting the first obstacle and coming back
    theme: turning round before much is spent
    meaning:
      - An attempt that shows you the state of the road has done a useful job already.
      - Having told people that you were setting off is a thin reason to keep walking.
    advice: Note what would have to be different for a second try, and shelve the matter until then.
    followup: What conditions would make it worth my trying again?
  - stance: hold
    image: the king’s servant meeting one obstacle after another on someone else’s business
    theme: remembering what the effort is for
    meaning:
      - Some tasks are hard because of what they are, and would be so in anybody’s hands.
      - Trouble taken on for others gives you a fair claim on their support in return.
    advice: Let those you are doing this for know what it involves, and what you need.
    followup: How can I honour a hard commitment and still look after myself?
  - stance: withdraw
    image: a traveller turning from a blocked road towards home
    theme: going back to your own people
    meaning:
      - A struggle can absorb you so fully that you forget there is somewhere you are simply welcome.
      - Returning empty-handed usually matters far more to the traveller than to those who open the door.
    advice: Give this evening to a person or place that the struggle has been crowding out.
    followup: What have I left behind that is worth returning to?
  - stance: seek_help
    image: someone coming back from an obstacle to join up with others
    theme: gathering partners before the next attempt
    meaning:
      - Several people may be stuck at this same place, each supposing that they are the only one.
      - Having seen the obstacle close up, you know what kind of companions it calls for.
    advice: Name the two things you lack for this, and put a person beside each.
    followup: Whom could I join forces with before I try again?
  - stance: seek_help
    image: friends arriving at the foot of a huge obstacle
    gentle_image: friends arriving at a steep part of the road
    theme: letting friends reach you where you are
    meaning:
      - A difficulty too large to hide can bring out loyalties that easy times gave no occasion for.
      - Looking as though you are managing may be the main thing keeping help away.
    advice: The next time someone asks what they can do, have a real answer ready.
    followup: How can I make it easy for my friends to help?
  - stance: seek_help
    image: a seasoned traveller coming back from the heights to meet a person of stature
    theme: bringing hard experience back to others
    meaning:
      - Knowing exactly where a road fails is rare knowledge, even if it was not what you went for.
      - A long struggle often makes sense only when it is told to someone able to hear it.
    advice: Take what this has taught you to someone you respect, and ask what they would make of it.
    followup: Who could benefit from what this difficulty has taught me?
