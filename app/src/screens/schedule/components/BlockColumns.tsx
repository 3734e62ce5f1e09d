import type {Day} from '@plumbline/core';
import type {ReactElement, ReactNode} from 'react';
import {Dimensions} from 'react-native';
import {Timeline} from 'react-native-calendars';
import {useTheme} from '../../../themes/Theme';
import {clockOf, type Block} from '../blocks';

// Timeline fixes both of these: an hour's height, and its width as the window's when it was imported.
const TIMELINE_HOUR_HEIGHT = 100;
const TIMELINE_WIDTH = Dimensions.get('window').width;

// It also places events by the phone's own clock changes, so columns are dated in a week that had none.
const columnDate = (column: number): Day => `2002-01-1${column}`;

interface Props {
  days: Day[];
  firstHour: number;
  hourCount: number;
  hourHeight: number;
  width: number;
  blocks: Block[];
  renderBlock: (block: Block, size: {width: number; height: number}) => ReactElement;
  onPress: (block: Block) => void;
}

/** The ruled day columns, with blocks that overlap packed side by side. */
export function BlockColumns({
  days,
  firstHour,
  hourCount,
  hourHeight,
  width,
  blocks,
  renderBlock,
  onPress,
}: Props): ReactNode {
  const {colours} = useTheme();
  const zoom = hourHeight / TIMELINE_HOUR_HEIGHT;
  const placed = (day: Day, minutes: number): string =>
    `${columnDate(days.indexOf(day))} ${clockOf((minutes - firstHour * 60) * zoom)}`;
  const blockOf = ({id}: {id?: string}): Block => blocks[Number(id)] as Block;
  return (
    <Timeline
      // It reads its theme and its height only once.
      key={[colours.line, width, hourCount, zoom].join()}
      date={days.map((_, column) => columnDate(column))}
      numberOfDays={days.length}
      end={Math.ceil(hourCount * zoom)}
      rightEdgeSpacing={TIMELINE_WIDTH - width}
      events={blocks.map(({day, from, to}, index) => ({
        id: String(index),
        title: '',
        color: 'transparent',
        start: placed(day, from),
        // A moment early, since midnight would be the next day.
        end: placed(day, to - 0.1),
      }))}
      renderEvent={event => renderBlock(blockOf(event), event)}
      onEventPress={event => onPress(blockOf(event))}
      theme={{
        calendarBackground: 'transparent',
        timelineContainer: {flexShrink: 0, overflow: 'hidden'},
        contentStyle: {minWidth: width, maxWidth: width, overflow: 'hidden'},
        line: {backgroundColor: colours.line, minWidth: width * 2},
        verticalLine: {display: 'none'},
        timeLabel: {display: 'none'},
        event: {borderWidth: 0, paddingLeft: 0, paddingTop: 0},
      }}
    />
  );
}
